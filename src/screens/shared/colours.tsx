import type { ReactNode } from 'react';
import type { IconName } from '../../component/Icon';
import { MenuChoices, MenuItem } from '../../component/Menu';
import { ColoursContext } from '../../component/stage/ColoursContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { coloursChosen, selectColours } from '../../store/page/coloursSlice';
import { COLOURS, type Colours } from '../../store/page/model/colours';

const ICONS: Record<Colours, IconName> = {
  Natural: 'palette',
  'Black on white': 'alpha-a-box',
  'White on black': 'alpha-a-box-outline',
  'Yellow on black': 'alpha-a-circle-outline',
};

export function ColoursProvider({ children }: { children: ReactNode }) {
  return <ColoursContext value={useAppSelector(selectColours)}>{children}</ColoursContext>;
}

export function ColoursItems() {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectColours);
  return (
    <MenuChoices name="Colours">
      {COLOURS.map(colours => (
        <MenuItem
          key={colours}
          role="radio"
          label={colours}
          icon={ICONS[colours]}
          checked={colours === chosen}
          onPress={() => dispatch(coloursChosen(colours))}
        />
      ))}
    </MenuChoices>
  );
}
