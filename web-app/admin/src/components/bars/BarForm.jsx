import { BAR_DEFAULTS, barSchema } from "@hanjari/functions/domain/bars";
import { difference, isEqual, range } from "es-toolkit";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "../../context/ToastContext.jsx";
import { useSaveBar } from "../../queries/bars.js";
import Button from "../common/Button.jsx";
import ErrorNotice from "../common/ErrorNotice.jsx";
import NavigationGuard from "../form/NavigationGuard.jsx";
import SchemaForm from "../form/SchemaForm.jsx";
import { useRecordEdit } from "../form/useRecordEdit.js";
import { useSchemaForm } from "../form/useSchemaForm.js";
import BasicsCard from "./BasicsCard.jsx";
import ClosedDatesCard from "./ClosedDatesCard.jsx";
import ConflictNotice from "./ConflictNotice.jsx";
import HoursCard from "./HoursCard.jsx";
import LocationCard from "./LocationCard.jsx";
import ReservationSettingsCard from "./ReservationSettingsCard.jsx";
import SoloFactsCard from "./SoloFactsCard.jsx";

const EMPTY_VALUES = {
	...BAR_DEFAULTS,
	name: "",
	foodType: "",
	address: "",
	phone: "",
	lat: null,
	lng: null,
	priceBand: null,
	seats: null,
	openingHours: range(7).map((weekday) => ({
		weekday,
		opens: "18:00",
		closes: "02:00",
	})),
};

/** Edits `bar`, or a new bar without it. `onSaved` receives the bar's id. */
const BarForm = ({ bar, onSaved }) => {
	const { t } = useTranslation();
	const showToast = useShowToast();
	const saveBar = useSaveBar();
	const {
		id: barId,
		storedValues,
		initialValues,
		setInitialValues,
		toEdit,
	} = useRecordEdit(bar, EMPTY_VALUES);

	const form = useSchemaForm({
		schema: barSchema,
		initialValues,
		saveValues: ({ closedDates, ...values }) =>
			saveBar.mutateAsync({
				barId,
				...toEdit(values),
				addedClosedDates: difference(closedDates, initialValues.closedDates),
				removedClosedDates: difference(initialValues.closedDates, closedDates),
			}),
		onSaved: () => {
			restartEdit(form.values);
			showToast(t("common.saved"));
			onSaved?.(barId);
		},
	});

	const restartEdit = (values) => {
		setInitialValues(values);
		form.resetForm({ values });
	};

	// A form without edits follows each new version of the bar, with others' changes in it.
	const lastLoadedValues = useRef(storedValues);
	useEffect(() => {
		if (form.dirty || isEqual(storedValues, lastLoadedValues.current)) return;
		lastLoadedValues.current = storedValues;
		restartEdit(storedValues);
	});

	return (
		<SchemaForm form={form}>
			<div className="columns" inert={saveBar.isPending}>
				<div className="stack">
					<BasicsCard />
					<LocationCard />
				</div>
				<div className="stack">
					<HoursCard />
					<ClosedDatesCard />
					<ReservationSettingsCard />
				</div>
				<SoloFactsCard />
			</div>
			<div className="save-bar">
				{bar && <ConflictNotice barId={barId} values={form.values} />}
				<ErrorNotice error={saveBar.error} />
				<div className="heading-row">
					<p className="muted">
						{t(form.dirty ? "barForm.hasChanges" : "barForm.noChanges")}
					</p>
					<Button
						type="submit"
						variant="primary"
						isBusy={form.isSubmitting}
						isDisabled={Boolean(bar) && !form.dirty}
					>
						{t(bar ? "common.save" : "barForm.saveDraft")}
					</Button>
				</div>
			</div>
			{form.dirty && <NavigationGuard />}
		</SchemaForm>
	);
};

export default BarForm;
