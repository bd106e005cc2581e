import { IoAlertCircle } from "react-icons/io5";

const Notice = ({ tone, children }) => (
	<p
		className="notice"
		data-tone={tone}
		role={tone === "error" ? "alert" : "status"}
	>
		<IoAlertCircle aria-hidden />
		{children}
	</p>
);

export default Notice;
