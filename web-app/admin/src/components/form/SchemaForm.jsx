import { Form, FormikProvider } from "formik";
import { useEffect, useRef } from "react";

/** `form` comes from useSchemaForm. A refused submission focuses its first invalid field. */
const SchemaForm = ({ form, children }) => {
	const formRef = useRef(null);
	const { submitCount, isSubmitting } = form;

	useEffect(() => {
		if (submitCount > 0 && !isSubmitting)
			formRef.current.querySelector("[aria-invalid=true]")?.focus();
	}, [submitCount, isSubmitting]);

	return (
		<FormikProvider value={form}>
			<Form ref={formRef} className="stack" noValidate>
				{children}
			</Form>
		</FormikProvider>
	);
};

export default SchemaForm;
