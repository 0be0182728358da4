import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useState,
} from 'react';
import { useRequiredContext } from './use-required-context';

/** The digits typed into the jump sheet, or null while it is closed. */
type JumpDigits = string | null;

const JumpDigitsContext = createContext<JumpDigits>(null);
const SetJumpDigitsContext = createContext<Dispatch<SetStateAction<JumpDigits>> | null>(null);
SetJumpDigitsContext.displayName = 'SetJumpDigitsContext';

export function JumpProvider({ children }: PropsWithChildren) {
  const [digits, setDigits] = useState<JumpDigits>(null);
  return (
    <SetJumpDigitsContext value={setDigits}>
      <JumpDigitsContext value={digits}>{children}</JumpDigitsContext>
    </SetJumpDigitsContext>
  );
}

export function useJumpDigits(): JumpDigits {
  return useContext(JumpDigitsContext);
}

export function useSetJumpDigits() {
  return useRequiredContext(SetJumpDigitsContext);
}
