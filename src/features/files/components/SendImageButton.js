import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useTextScale } from "../../../components/index.js";
import { imageOf, prepareImages } from "../imageOf";
import SendFileButton from "./SendFileButton.js";

/**
 * Shares its children as one image. They are drawn out of sight, and only once it is pressed.
 * A browser cannot capture a see-through colour class, and draws SVG text in the wrong font.
 * Props: name (the file's, less ".png"), width, and those of Button.
 */
export default function SendImageButton({ name, width = 440, children, ...button }) {
  const picture = useRef(null);
  const [drawing, setDrawing] = useState(null);
  const fullWidth = width * useTextScale();
  useEffect(prepareImages, []);

  async function makeFile() {
    await new Promise((onLayout) => setDrawing({ onLayout }));
    const base64 = await imageOf(picture.current).finally(() => setDrawing(null));
    return { name: `${name}.png`, type: "image/png", base64 };
  }

  return (
    <>
      <SendFileButton
        icon="image-outline"
        failure="The image could not be shared. Try again."
        makeFile={makeFile}
        {...button}
      />
      {drawing && (
        <View
          ref={picture}
          testID="picture"
          aria-hidden
          collapsable={false}
          onLayout={drawing.onLayout}
          className="absolute top-0 bg-page web:fixed"
          style={{ width: fullWidth, left: -10_000 }}
        >
          {children}
        </View>
      )}
    </>
  );
}
