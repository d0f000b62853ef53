import { OverlayView } from "../../features/bigScreen/index.js";
import { CodeInLink } from "../../features/following/index.js";
import { KeepAwake } from "../../features/scoring/index.js";

export default function Overlay({ route }) {
  return (
    <>
      <KeepAwake />
      <CodeInLink route={route}>{(code) => <OverlayView code={code} />}</CodeInLink>
    </>
  );
}
