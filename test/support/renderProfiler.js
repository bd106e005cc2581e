import { Profiler } from "react";

/** The ids of the profiled components whose subtree has rendered since the last clear(). */
export const renderedIds = new Set();

/** For a jest.mock factory: returns a component's module with a Profiler around it. */
export const profileModule = (
	{ default: Component },
	getId = () => Component.name,
) => ({
	__esModule: true,
	default: (props) => (
		<Profiler id={getId(props)} onRender={(id) => renderedIds.add(id)}>
			<Component {...props} />
		</Profiler>
	),
});
