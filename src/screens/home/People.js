import { useState } from "react";
import { Screen } from "../../components/index.js";
import { ForgetSheet, RememberedList } from "../../features/people/index.js";

export default function People() {
  const [item, setItem] = useState(null);
  return (
    <Screen
      title="Teams and people"
      sheet={item && <ForgetSheet item={item} onClose={() => setItem(null)} />}
    >
      <RememberedList onForget={setItem} />
    </Screen>
  );
}
