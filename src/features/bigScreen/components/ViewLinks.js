import { Button, Label, Panel, ScrollBody, SendButton } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";

function ViewPanel({ name, about, link, children }) {
  return (
    <Panel className="gap-2 p-4">
      <Label role="heading" aria-level={2} variant="title">
        {name}
      </Label>
      <Label tone="soft">{about}</Label>
      <Label testID={`${name}-link`} variant="small" selectable>
        {link}
      </Label>
      <SendButton label={`Send the ${name}'s link`} variant="outline" message={link} />
      {children}
    </Panel>
  );
}

/** The two other views of a code's link. Props: code, and onShow, for the Scoreboard on this device. */
export default function ViewLinks({ code, onShow }) {
  const link = useServices().api.linkTo(code);
  return (
    <ScrollBody>
      <ViewPanel
        name="Scoreboard"
        about="For a TV, a tablet or a phone on its side. Open this link there. It goes on to the next match by itself."
        link={`${link}/scoreboard`}
      >
        <Button label="Show it here" icon="tv-outline" onPress={onShow} />
      </ViewPanel>
      <ViewPanel
        name="Overlay"
        about="A score strip for a live stream. In your streaming app, add this link as a browser source, as big as the video."
        link={`${link}/overlay`}
      />
    </ScrollBody>
  );
}
