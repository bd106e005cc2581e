import { listCatalogBars } from "./backOfficeData.js";
import { setUpServer } from "./server.js";

/** setUpServer with the stations and an operator. */
export const setUpOperatorServer = () => {
	const server = setUpServer();
	let operator;

	beforeEach(async () => {
		await server.seedStations();
		operator = await server.seedOperator();
	});

	return Object.assign(server, {
		callAsOperator: (name, data) => server.callAs(operator, name, data),
		/** Runs the trigger of each queued catalog update, and returns the catalog's bars. */
		applyCatalogUpdates: async () => {
			for (const { id } of await server.listRecords("catalogUpdates"))
				await server.runCreateTrigger(
					"applyCatalogUpdate",
					`catalogUpdates/${id}`,
				);
			return listCatalogBars(server);
		},
	});
};
