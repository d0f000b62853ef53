import { File } from "expo-file-system";

/** The text of a file from the document picker. */
export const pickedText = async ({ uri }) => new File(uri).text();
