import { useState } from "react";
import { seriesInvitation } from "../../../../core/live/code.js";
import { Row, SendButton, Sheet, SheetPage } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { BigScreenRow } from "../../following/index.js";
import { PARTS, SharePart } from "../../series/index.js";
import { CodePanel } from "../../sharing/index.js";

/**
 * Lets a viewer pass the series on, or post one part of it.
 * - code, standings: the series
 * - part: the name of the one that can be posted, if any, and `postsAtOnce` to open on that
 */
export default function SeriesInviteSheet({ code, standings, part, postsAtOnce, onClose }) {
  const [isPosting, setIsPosting] = useState(postsAtOnce);
  const { name } = standings.plan;
  const link = useServices().api.linkTo(code);
  const message = seriesInvitation({ name, code, link });
  const send = <SendButton label="Share link" message={message} />;
  return (
    <Sheet onDismiss={onClose}>
      {isPosting ? (
        <SharePart series={{ standings }} part={part} page={{ onClose }} />
      ) : (
        <SheetPage title="Share the series" footer={send} onClose={onClose}>
          {part && (
            <Row
              label={`Share the ${PARTS[part].noun}`}
              icon="image-outline"
              onPress={() => setIsPosting(true)}
            />
          )}
          <BigScreenRow code={code} onLeave={onClose} />
          <CodePanel title="Series code" code={code} />
        </SheetPage>
      )}
    </Sheet>
  );
}
