import { ActivityIndicator, View } from "react-native";
import Placeholder from "./Placeholder.js";

/**
 * Shows its children, or the first of these states that holds.
 * - error: Placeholder's props (title, hint, onRetry) when the content could not be had
 * - loading: true while it is on its way
 * - empty: Placeholder's props (icon, title, hint) when there is none
 */
export default function Loadable({ error, loading = false, empty, children = null }) {
  if (error) return <Placeholder icon="alert-circle-outline" {...error} />;
  if (loading)
    return (
      <View className="grow items-center justify-center py-8">
        <ActivityIndicator aria-label="Loading" size="large" colorClassName="accent-primary" />
      </View>
    );
  return empty ? <Placeholder {...empty} /> : children;
}
