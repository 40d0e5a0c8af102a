import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ProvinceSheet } from '../../../components/catalog/ProvinceSheet';

export const OpenProvinces = createContext<() => void>(() => undefined);

/** Holds the sheet outside the greeting, which is mounted anew when the catalog arrives. */
export function ProvinceChoice({ children }: { children: ReactNode }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const open = useCallback(() => {
    Keyboard.dismiss();
    setIsChoosing(true);
  }, []);

  return (
    <OpenProvinces value={open}>
      {children}
      <ProvinceSheet visible={isChoosing} onClose={() => setIsChoosing(false)} />
    </OpenProvinces>
  );
}
