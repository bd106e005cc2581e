import { getErrorMessage } from "../../utils/errors.js";
import Notice from "./Notice.jsx";

const ErrorNotice = ({ error }) =>
	error && <Notice tone="error">{getErrorMessage(error)}</Notice>;

export default ErrorNotice;
