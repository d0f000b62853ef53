import { View } from "react-native";
import { Icon, Label, Tappable } from "../../../components/index.js";

/** The tab bar. Props: those that a bottom-tabs navigator gives its `tabBar`. */
export default function FloatingTabs({ state, descriptors, navigation }) {
  function open(key, name) {
    navigation.emit({ type: "tabPress", target: key });
    navigation.navigate(name);
  }
  return (
    <View className="px-4 pt-1 pb-3">
      <View
        role="tablist"
        className="flex-row rounded-3xl border border-line bg-card p-1 shadow-card"
      >
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const tone = active ? "primary" : "soft";
          return (
            <Tappable
              key={key}
              role="tab"
              label={name}
              aria-selected={active}
              onPress={() => open(key, name)}
              className={`min-h-12 flex-1 items-center justify-center rounded-[20px] py-1 ${active ? "bg-tint" : ""}`}
            >
              <Icon name={descriptors[key].options.icon} size={20} tone={tone} />
              <Label variant="mark" tone={tone}>
                {name}
              </Label>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
