/** `facts` holds `{ label, value }`. */
const FactList = ({ facts }) => (
	<dl className="fact-list">
		{facts.map(({ label, value }) => (
			<div key={label}>
				<dt className="caption">{label}</dt>
				<dd>{value}</dd>
			</div>
		))}
	</dl>
);

export default FactList;
