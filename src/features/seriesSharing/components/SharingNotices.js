import { Notice } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useSending } from "../hooks/useSending.js";

const STOPPED =
  "The organiser has stopped sharing this series. Only your own matches are here now.";
const TEXTS = {
  oldLink:
    "Your scorers' link was replaced. Ask the organiser for the new one. New matches wait on this phone until then.",
  offline: "You are offline. Other phones' scores may be old.",
  lost: "The server has lost this series. It comes back when the organiser is online. You can still score.",
};

function SendingNotice({ series, onShare }) {
  const { state } = useSending(series);
  if (["refused", "unacceptable"].includes(state))
    return (
      <Notice
        tint="caution"
        text="Sharing has stopped."
        action={{ label: "See why", onPress: onShare }}
      />
    );
  return TEXTS[state] && <Notice tint="caution" text={TEXTS[state]} />;
}

/** What is wrong with a series' sharing, if anything. Props: series (of `useSeries`), onShare. */
export default function SharingNotices({ series, onShare }) {
  const { sharedSeries } = useServices();
  const dismiss = () => sharedSeries.dismissStop(series.plan.id);
  if (series.wasStopped) return <Notice tint="caution" text={STOPPED} onDismiss={dismiss} />;
  return series.access && <SendingNotice series={series} onShare={onShare} />;
}
