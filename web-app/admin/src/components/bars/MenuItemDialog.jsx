import {
	MENU_ILLUSTRATIONS,
	MenuCategory,
} from "@hanjari/functions/domain/enums";
import { menuItemSchema } from "@hanjari/functions/domain/menuItems";
import { Field } from "formik";
import { useTranslation } from "react-i18next";
import { useSaveMenuItem } from "../../queries/menuItems.js";
import Illustration from "../common/Illustration.jsx";
import CheckboxField from "../form/CheckboxField.jsx";
import FormDialog from "../form/FormDialog.jsx";
import FormField from "../form/FormField.jsx";
import NumberField from "../form/NumberField.jsx";
import { useRecordEdit } from "../form/useRecordEdit.js";

const EMPTY_VALUES = {
	name: "",
	priceKrw: null,
	category: MenuCategory.GLASS,
	illustration: MENU_ILLUSTRATIONS[0],
	available: true,
};

const MenuItemDialog = ({ barId, menuItem, onClose }) => {
	const { t } = useTranslation();
	const saveMenuItem = useSaveMenuItem();
	const { id, initialValues, toEdit } = useRecordEdit(menuItem, EMPTY_VALUES);

	return (
		<FormDialog
			title={t(menuItem ? "menu.edit" : "menu.add")}
			schema={menuItemSchema}
			initialValues={initialValues}
			mutation={saveMenuItem}
			toPayload={(values) => ({ barId, menuItemId: id, ...toEdit(values) })}
			onClose={onClose}
		>
			<FormField name="name" label={t("menu.name")} />
			<div className="field-grid">
				<NumberField name="priceKrw" label={t("menu.priceKrw")} step={100} />
				<FormField name="category" as="select" label={t("menu.category")}>
					{Object.values(MenuCategory).map((category) => (
						<option key={category} value={category}>
							{t(`menuCategories.${category}`)}
						</option>
					))}
				</FormField>
			</div>
			<fieldset className="illustration-picker">
				<legend className="field-label">{t("menu.illustration")}</legend>
				{MENU_ILLUSTRATIONS.map((name) => (
					<label key={name} title={t(`illustrations.${name}`)}>
						<Field
							type="radio"
							className="overlay-input"
							name="illustration"
							value={name}
							aria-label={t(`illustrations.${name}`)}
						/>
						<Illustration name={name} size={30} />
					</label>
				))}
			</fieldset>
			<CheckboxField name="available" label={t("menu.available")} />
		</FormDialog>
	);
};

export default MenuItemDialog;
