import type { ReactNode } from 'react';
import type { IconName } from '../../component/Icon';
import { MenuChoices, MenuItem } from '../../component/Menu';
import { ColoursContext } from '../../component/stage/ColoursContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { logError } from '../../store/lib/log';
import { COLOURS, type Colours } from '../../store/paper/model/colours';
import { changeSettings, selectSettings } from '../../store/settings/settingsSlice';

const ITEMS: Record<Colours, { label: string; icon: IconName }> = {
  natural: { label: 'Natural', icon: 'palette' },
  'black-on-white': { label: 'Black on white', icon: 'alpha-a-box' },
  'white-on-black': { label: 'White on black', icon: 'alpha-a-box-outline' },
  'yellow-on-black': { label: 'Yellow on black', icon: 'alpha-a-circle-outline' },
};

const useColours = () => useAppSelector(state => selectSettings(state).colours);

export function ColoursProvider({ children }: { children: ReactNode }) {
  return <ColoursContext value={useColours()}>{children}</ColoursContext>;
}

export function ColoursItems() {
  const dispatch = useAppDispatch();
  const chosen = useColours();
  return (
    <MenuChoices name="Colours">
      {COLOURS.map(colours => (
        <MenuItem
          key={colours}
          role="radio"
          {...ITEMS[colours]}
          checked={colours === chosen}
          onPress={() => void dispatch(changeSettings({ colours })).catch(logError)}
        />
      ))}
    </MenuChoices>
  );
}
