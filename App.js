import ErrorBoundary from "./src/components/common/ErrorBoundary";
import InterfaceProvider from "./src/components/common/InterfaceProvider";
import { AccountProvider } from "./src/context/AccountContext";
import { ServicesProvider } from "./src/context/ServicesContext";
import RootNavigator from "./src/navigation/RootNavigator";
import QueryProvider from "./src/queries/QueryProvider";

const App = ({ services, children }) => (
	<ServicesProvider services={services}>
		<QueryProvider>
			<AccountProvider>
				<InterfaceProvider>
					<ErrorBoundary>
						<RootNavigator />
					</ErrorBoundary>
					{children}
				</InterfaceProvider>
			</AccountProvider>
		</QueryProvider>
	</ServicesProvider>
);

export default App;
