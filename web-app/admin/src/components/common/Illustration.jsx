const Illustration = ({ name, size }) => (
	<img
		src={
			new URL(
				`../../../../../assets/images/illustrations/${name}.png`,
				import.meta.url,
			).href
		}
		width={size}
		height={size}
		alt=""
	/>
);

export default Illustration;
