import { Confirmation } from "../../../components/forms/index.js";

/** Asks a question from confirmation.js. */
export default function ConfirmStep({ page, flow, action, title, text, label }) {
  return (
    <Confirmation
      {...page}
      title={title}
      text={text}
      label={label}
      onConfirm={() => flow.confirm(action)}
    />
  );
}
