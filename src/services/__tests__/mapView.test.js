import {
	fireEvent,
	render,
	screen,
	waitFor,
} from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { MapView } from "../mapView";

const mockEaseTo = jest.fn();
const mockCopyFile = jest.fn();

jest.mock("@maplibre/maplibre-react-native", () => {
	const { useImperativeHandle } = jest.requireActual("react");
	const { View } = jest.requireActual("react-native");
	return {
		Map: (props) => <View testID="map" {...props} />,
		GeoJSONSource: (props) => <View testID="source" {...props} />,
		Layer: (props) => <View testID="layer" {...props} />,
		Images: (props) => <View testID="images" {...props} />,
		Camera: ({ ref, ...props }) => {
			useImperativeHandle(ref, () => ({ easeTo: mockEaseTo }));
			return <View testID="camera" {...props} />;
		},
	};
});
jest.mock("expo-asset", () => ({ Asset: { loadAsync: jest.fn() } }));
jest.mock("expo-file-system", () => {
	class Entry {
		constructor(...segments) {
			this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
		}
		create() {}
		async copy(destination) {
			mockCopyFile(this.uri, destination.uri);
		}
	}
	return { Directory: Entry, File: Entry, Paths: { cache: "file:///cache" } };
});
jest.mock("../mapAssets", () => ({
	TILES_ASSET: "1.pmtiles",
	GLYPHS_ASSET: "2.pbf",
}));

const CAMERA = { center: [126.9917, 37.5663], zoom: 14 };
const PROPS = {
	isDark: false,
	language: "ko",
	camera: CAMERA,
	overlay: { type: "FeatureCollection", features: [] },
	overlayLayers: [{ id: "pins", type: "circle" }],
	images: { korean: 1 },
	onViewportChange: jest.fn(),
	onPress: jest.fn(),
	onError: jest.fn(),
};

const renderMap = () => {
	render(<MapView {...PROPS} />);
	return screen.findByTestId("map");
};

const pressElement = (testID, nativeEvent) => {
	const event = { nativeEvent, stopPropagation: jest.fn() };
	fireEvent.press(screen.getByTestId(testID), event);
	return event;
};

beforeEach(() => {
	jest.clearAllMocks();
	Asset.loadAsync.mockImplementation(async (assets) =>
		assets.map((asset) => ({ localUri: `file:///assets/${asset}` })),
	);
});

test("reads the tiles and glyphs from local files", async () => {
	const map = await renderMap();

	expect(map.props.mapStyle).toMatchObject({
		glyphs: "file:///cache/{fontstack}/{range}.pbf",
		sources: { seoul: { url: "pmtiles://file:///assets/1.pmtiles" } },
	});
});

test("copies the glyph asset to the path that MapLibre requests", async () => {
	await renderMap();

	expect(mockCopyFile).toHaveBeenCalledWith(
		"file:///assets/2.pbf",
		"file:///cache/Pretendard-SemiBold/0-255.pbf",
	);
});

test("draws the overlay with its layers and images", async () => {
	await renderMap();

	expect(screen.getByTestId("source")).toHaveProp("data", PROPS.overlay);
	expect(screen.getByTestId("layer")).toHaveProp("type", "circle");
	expect(screen.getByTestId("images")).toHaveProp("images", PROPS.images);
});

test("starts at the camera without moving an unloaded map", async () => {
	await renderMap();

	expect(screen.getByTestId("camera")).toHaveProp("initialViewState", CAMERA);
	expect(mockEaseTo).not.toHaveBeenCalled();
});

test("moves a loaded map to a new camera", async () => {
	fireEvent(await renderMap(), "didFinishLoadingMap");
	const camera = { ...CAMERA, zoom: 16 };

	screen.rerender(<MapView {...PROPS} camera={camera} />);

	expect(mockEaseTo).toHaveBeenLastCalledWith(camera);
});

test("reports the viewport when the map stops moving", async () => {
	const viewport = { ...CAMERA, bounds: [126.98, 37.55, 127, 37.58] };

	fireEvent(await renderMap(), "regionDidChange", {
		nativeEvent: { ...viewport, animated: true },
	});

	expect(PROPS.onViewportChange).toHaveBeenCalledWith(viewport);
});

test("reports a press on the overlay once, with its features", async () => {
	await renderMap();
	const press = { lngLat: CAMERA.center, features: [{ type: "Feature" }] };

	const event = pressElement("source", press);

	expect(PROPS.onPress).toHaveBeenCalledWith(press);
	expect(event.stopPropagation).toHaveBeenCalled();
});

test("reports a press on the base map with no features", async () => {
	await renderMap();

	pressElement("map", { lngLat: CAMERA.center });

	expect(PROPS.onPress).toHaveBeenCalledWith({
		lngLat: CAMERA.center,
		features: [],
	});
});

test("reports assets that fail to load", async () => {
	const error = new Error("ENOSPC");
	Asset.loadAsync.mockRejectedValue(error);

	render(<MapView {...PROPS} />);

	await waitFor(() => expect(PROPS.onError).toHaveBeenCalledWith(error));
});

test("reports a style that fails to load", async () => {
	fireEvent(await renderMap(), "didFailLoadingMap");

	expect(PROPS.onError).toHaveBeenCalledWith(expect.any(Error));
});
