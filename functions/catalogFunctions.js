import { defineCreateTrigger } from "./defineFunction.js";
import { updateCatalog } from "./repositories/catalog.js";

export const applyCatalogUpdate = defineCreateTrigger({
	collectionName: "catalogUpdates",
	options: { memory: "1GiB" },
	handler: async ({ firestore, snapshot }) => {
		await updateCatalog(firestore, snapshot.get("barIds"));
		await snapshot.ref.delete();
	},
});
