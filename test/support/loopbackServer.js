import { once } from "node:events";
import { createServer as createHttpServer } from "node:http";
import { connect } from "node:net";
import { text as readText } from "node:stream/consumers";
import { LOOPBACK_HOST } from "../../dev/addresses.js";

const sendReply = (response, { status = 200, headers, body = "" }) => {
	const isText = typeof body === "string";
	response.writeHead(status, {
		"Content-Type": isText ? "text/plain" : "application/json",
		...headers,
	});
	response.end(isText ? body : JSON.stringify(body));
};

/**
 * Plays an external service on a loopback port, with a new server for each test.
 * `getReply(request)` returns `{ status, headers, body }`, or null to never answer.
 */
export const setUpLoopbackServer = (createServer = createHttpServer) => {
	let server;
	let sockets;
	const loopback = {
		openSocket: () => connect(server.address().port, LOOPBACK_HOST),
	};

	const handleRequest = async (incomingMessage, response) => {
		const { method, url, headers } = incomingMessage;
		const request = {
			method,
			url,
			headers,
			body: await readText(incomingMessage),
		};
		loopback.requests.push(request);
		const reply = await loopback.getReply(request);
		if (reply) sendReply(response, reply);
	};

	beforeEach(async () => {
		sockets = [];
		server = createServer(handleRequest);
		server.on("connection", (socket) => sockets.push(socket));
		await once(server.listen(0, LOOPBACK_HOST), "listening");
		loopback.origin = `http://${LOOPBACK_HOST}:${server.address().port}`;
		loopback.requests = [];
		loopback.getReply = () => ({ body: {} });
	});
	afterEach(async () => {
		for (const socket of sockets) socket.destroy();
		await once(server.close(), "close");
	});

	return loopback;
};

export const parseForm = ({ body }) =>
	Object.fromEntries(new URLSearchParams(body));
