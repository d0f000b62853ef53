import { createContext, useContext, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";

/** A little longer than the gap within a double tap on Android and iOS. */
export const DOUBLE_TAP_MS = 350;

const TapShieldContext = createContext(null);

/**
 * When a tap changes what lies under the thumb, `raise()` covers the screen for a moment, so the
 * second half of a double tap hits nothing. `once(fn)` does the same for taps already on their way.
 */
export function TapShieldProvider({ children }) {
  const [raised, setRaised] = useState(false);
  const timer = useRef();
  const spent = useRef(false);

  const shield = useMemo(() => {
    function raise(duration = DOUBLE_TAP_MS) {
      setRaised(true);
      clearTimeout(timer.current);
      timer.current = setTimeout(() => {
        spent.current = false;
        setRaised(false);
      }, duration);
    }
    function once(choose) {
      if (spent.current) return;
      spent.current = true;
      raise();
      choose();
    }
    return { raise, once };
  }, []);
  useEffect(() => () => clearTimeout(timer.current), []);

  return (
    <TapShieldContext value={shield}>
      {children}
      {raised && <View testID="tap-shield" className="absolute inset-0" collapsable={false} />}
    </TapShieldContext>
  );
}

export const useTapShield = () => useContext(TapShieldContext);
