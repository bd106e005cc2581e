import { getErrorMessage } from "../../utils/errors";
import Notice from "./Notice";

/** The message of a failed submission, or nothing while `error` is null. */
const ErrorNotice = ({ error }) =>
	error && (
		<Notice tone="error" icon="alert-circle" title={getErrorMessage(error)} />
	);

export default ErrorNotice;
