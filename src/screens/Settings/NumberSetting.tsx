import { useState } from 'react';
import { LabelledField } from '../../component/LabelledField';
import { parseWholeNumber, type Range } from '../../store/lib/numbers';
import { rangeWords } from '../shared/words';

interface Props {
  name: string;
  unit: string;
  range: Range;
  value: number;
  onChange(value: number): void;
}

/** Changes the setting as it is typed. What is out of range puts back the value from before. */
export function NumberSetting({ name, unit, range, value, onChange }: Props) {
  const [typing, setTyping] = useState<{ text: string; before: number } | null>(null);
  const error = typing && parseWholeNumber(typing.text, range).error;

  const type = (text: string) => {
    const before = typing?.before ?? value;
    setTyping({ text, before });
    // Typing 700 passes through 70, which nobody meant.
    onChange(parseWholeNumber(text, range).value ?? before);
  };

  return (
    <LabelledField
      name={name}
      hint={rangeWords(range, unit)}
      inputMode="numeric"
      value={typing?.text ?? String(value)}
      error={error ? `${error} It is still ${value}.` : undefined}
      onChangeText={type}
      onBlur={() => error || setTyping(null)}
    />
  );
}
