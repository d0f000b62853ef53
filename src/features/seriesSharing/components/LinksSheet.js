import { Sheet } from "../../../components/index.js";
import { LeavePage, LinkPage, ReplacePage, StopPage } from "./LinkPages.js";
import ReviewPages from "./ReviewPages.js";

const PAGES = {
  scorers: { Page: LinkPage, whose: "scorers" },
  organiser: { Page: LinkPage, whose: "organiser" },
  replaceScorers: { Page: ReplacePage, whose: "scorers" },
  replaceOrganiser: { Page: ReplacePage, whose: "organiser" },
  review: { Page: ReviewPages },
  reviewScorers: { Page: ReviewPages, newLink: "scorers" },
  reviewOrganiser: { Page: ReviewPages, newLink: "organiser" },
  stop: { Page: StopPage },
  leave: { Page: LeavePage },
};

/**
 * The sheet of a series' Share. Props: series (of `useSeries`), the `name` of its page, onOpen(name),
 * where null closes it, and onLeft() once this device has left the series.
 */
export default function LinksSheet({ name, ...props }) {
  const { Page, ...more } = PAGES[name];
  const close = () => props.onOpen(null);
  return (
    <Sheet onDismiss={close}>
      <Page key={name} {...props} {...more} onClose={close} />
    </Sheet>
  );
}
