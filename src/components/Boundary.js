import { ErrorBoundary } from "react-error-boundary";
import { ScrollView } from "react-native";
import Button from "./Button.js";
import Placeholder from "./Placeholder.js";

/**
 * Stands in for children that throw. Matches live in the services above it, so none is lost.
 * - onHome: leads Home; without it, only Retry is offered
 */
export default function Boundary({ onHome, children }) {
  const apology = ({ resetErrorBoundary }) => (
    <ScrollView role="main" className="flex-1 bg-page" contentContainerClassName="grow px-4 py-8">
      <Placeholder
        icon="alert-circle-outline"
        title="Something went wrong"
        hint="This screen did not open. Your matches are safe."
        onRetry={() => resetErrorBoundary()}
      >
        {onHome && (
          <Button label="Go Home" variant="outline" className="min-w-32" onPress={onHome} />
        )}
      </Placeholder>
    </ScrollView>
  );
  return <ErrorBoundary fallbackRender={apology}>{children}</ErrorBoundary>;
}
