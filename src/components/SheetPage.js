import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { LARGE_TEXT } from "../theme/text.js";
import IconButton from "./IconButton.js";
import Label from "./Label.js";
import Notice from "./Notice.js";
import { useShieldOnChange } from "./TapShield.js";
import { useTextScale } from "./useTextScale";

/**
 * What a sheet shows: a header over children that scroll.
 * - title, subtitle: the question, and a line under it
 * - error: why the last answer was refused
 * - footer: stays in sight below the children
 * - opensAtEnd: for children whose commonest answer comes last, in case they do not all fit
 * - isText: for children with nothing to focus, so that a keyboard can still scroll them
 * - onBack: shows the back arrow
 * - onClose: for the close button
 */
export default function SheetPage({
  title,
  subtitle,
  error,
  footer,
  opensAtEnd = false,
  isText = false,
  onBack,
  onClose,
  children,
}) {
  const body = useRef(null);
  const toEnd = () => body.current?.scrollToEnd({ animated: false });
  useShieldOnChange(title);
  // Under large text the fixed header would leave no room for the choices.
  const large = useTextScale() >= LARGE_TEXT;
  const caption = subtitle && (
    <Label variant="caption" tone="soft">
      {subtitle}
    </Label>
  );
  return (
    <>
      <View className={`flex-row items-center pr-1 pb-2 ${onBack ? "pl-1" : "pl-4"}`}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <View className="flex-1">
          <Label id="sheet-title" role="heading" variant={large ? "heading" : "title"}>
            {title}
          </Label>
          {!large && caption}
        </View>
        <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
      </View>
      {error && <Notice text={error} className="mx-4 mb-2" />}
      <ScrollView
        ref={body}
        tabIndex={isText ? 0 : undefined}
        onContentSizeChange={opensAtEnd ? toEnd : undefined}
        style={{ flexGrow: 0 }}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-4"
      >
        {large && caption}
        {children}
      </ScrollView>
      {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
    </>
  );
}
