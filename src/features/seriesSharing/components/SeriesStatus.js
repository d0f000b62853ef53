import { Label } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useAnswer } from "../hooks/useAnswer.js";
import { useSending } from "../hooks/useSending.js";
import { whenAppIsKept } from "../keptApp";

const TEXTS = {
  active: "Sharing active",
  unacceptable: "Sharing failed",
  refused: "Sharing stopped",
  contested: "Sharing stopped",
};

const Status = ({ text, isGood }) => (
  <Label variant="small" tone={isGood ? "primary" : "caution"}>
    {text}
  </Label>
);

function ScorersStatus({ series: { plan, view, unsaved } }) {
  const { sharedSeries } = useServices();
  async function check() {
    await whenAppIsKept();
    return { isSaved: await sharedSeries.isSaved(plan.id) };
  }
  const { isSaved } = useAnswer(check, `${unsaved} ${plan.seq} ${view?.rows.length}`);
  const isReady = Boolean(isSaved && view && !unsaved);
  return <Status text={isReady ? "Ready offline" : "Keep this page open"} isGood={isReady} />;
}

function OrganisersStatus({ series }) {
  const { state } = useSending(series);
  if (series.access.isStopping) return <Status text="Sharing is stopping" />;
  return <Status text={TEXTS[state] ?? "Sharing pending"} isGood={state === "active"} />;
}

/** A few words under a shared series' name. Props: series, of `useSeries`. */
export default function SeriesStatus({ series }) {
  const Shown = series.access.role === "scorer" ? ScorersStatus : OrganisersStatus;
  return <Shown series={series} />;
}
