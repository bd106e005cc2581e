import { useId } from "react";

const Card = ({ title, description, actions, children }) => {
	const titleId = useId();
	return (
		<section className="card" aria-labelledby={title && titleId}>
			{title && (
				<header className="heading-row">
					<div>
						<h2 id={titleId}>{title}</h2>
						{description && <p className="caption">{description}</p>}
					</div>
					{actions}
				</header>
			)}
			{children}
		</section>
	);
};

export default Card;
