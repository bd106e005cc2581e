import { IoCloudUploadOutline } from "react-icons/io5";

/** The file input covers the zone, so the browser handles a click, a key press and a drop. */
const FileDropZone = ({
	label,
	hint,
	isBusy = false,
	onFiles,
	...inputProps
}) => {
	const handleChange = ({ target }) => {
		const files = [...target.files];
		// Lets the same file be chosen again after it was corrected.
		target.value = "";
		if (files.length > 0) onFiles(files);
	};

	return (
		<div className="drop-zone" aria-busy={isBusy}>
			{isBusy ? (
				<span className="spinner" />
			) : (
				<IoCloudUploadOutline aria-hidden />
			)}
			<strong>{label}</strong>
			<span className="caption">{hint}</span>
			<input
				type="file"
				className="overlay-input"
				aria-label={label}
				title=""
				disabled={isBusy}
				onChange={handleChange}
				{...inputProps}
			/>
		</div>
	);
};

export default FileDropZone;
