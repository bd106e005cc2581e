import {
	onDocumentCreated,
	onDocumentWritten,
} from "firebase-functions/firestore";
import { HttpsError, onCall, onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { object, ValidationError } from "yup";
import { DomainError, ErrorCode } from "./domain/errors.js";
import { FUNCTIONS_REGION } from "./domain/settings.js";

// Each `define…` returns a factory that createFunctions calls with the
// services. A handler receives those services and `now` in one object.

const HTTPS_STATUS_BY_ERROR_CODE = {
	[ErrorCode.INVALID_PAYLOAD]: "invalid-argument",
	[ErrorCode.UNAUTHENTICATED]: "unauthenticated",
	[ErrorCode.PERMISSION_DENIED]: "permission-denied",
	[ErrorCode.NOT_FOUND]: "not-found",
};

const region = FUNCTIONS_REGION;

const createContext = (services, inputs) => ({
	...services,
	...inputs,
	now: services.clock.getNow(),
});

const parsePayload = (schema, data) => {
	try {
		return schema.validateSync(data ?? {}, { stripUnknown: true });
	} catch (error) {
		// Yup throws a TypeError on a key such as "constructor" or "toString".
		if (error instanceof TypeError) {
			throw new DomainError(
				ErrorCode.INVALID_PAYLOAD,
				`payload cannot be cast: ${error.message}`,
			);
		}
		if (!(error instanceof ValidationError)) throw error;
		// Yup's message can quote the value, which may be a card number.
		throw new DomainError(
			ErrorCode.INVALID_PAYLOAD,
			`payload field="${error.path}" fails rule=${error.type}`,
			{
				field: error.path,
				rule: error.type,
				limit: error.params?.[error.type] ?? null,
			},
		);
	}
};

const toHttpsError = ({ message, details }) =>
	new HttpsError(
		HTTPS_STATUS_BY_ERROR_CODE[details.code] ?? "failed-precondition",
		message,
		details,
	);

/**
 * Defines a callable that runs `authorize` (see access.js), validates the data
 * against `schema` and passes it to `handler` as `payload`.
 */
export const defineCallable =
	({ authorize, schema = object(), options, handler }) =>
	(services) =>
		onCall({ region, ...options }, async (request) => {
			try {
				const caller = await authorize(request.auth, services.firestore);
				const payload = parsePayload(schema, request.data);
				return await handler(createContext(services, { ...caller, payload }));
			} catch (error) {
				throw error instanceof DomainError ? toHttpsError(error) : error;
			}
		});

export const defineHttpEndpoint =
	({ options, handler }) =>
	(services) =>
		onRequest({ region, ...options }, (request, response) =>
			handler(createContext(services, { request, response })),
		);

/** Triggers are retried and may be delivered twice: `handler` must be idempotent. */
export const defineCreateTrigger =
	({ collectionName, options, handler }) =>
	(services) =>
		onDocumentCreated(
			{ region, document: `${collectionName}/{id}`, retry: true, ...options },
			(event) => handler(createContext(services, { snapshot: event.data })),
		);

export const defineWriteTrigger =
	({ collectionName, handler }) =>
	(services) =>
		onDocumentWritten(
			{ region, document: `${collectionName}/{id}`, retry: true },
			(event) => handler(createContext(services, { change: event.data })),
		);

/** Runs every minute. Two runs can overlap. */
export const defineSweep =
	({ handler }) =>
	(services) =>
		onSchedule(
			{ region, schedule: "every 1 minutes", timeoutSeconds: 300 },
			() => handler(createContext(services)),
		);
