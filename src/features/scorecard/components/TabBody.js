import { ScrollView } from "react-native";

/** A tab's content, under a `header` that scrolls with it. `scrollRef` is given the ScrollView. */
export default function TabBody({ header, scrollRef, children }) {
  return (
    <ScrollView ref={scrollRef} tabIndex={0} contentContainerClassName="grow gap-4 px-4 pt-2 pb-4">
      {header}
      {children}
    </ScrollView>
  );
}
