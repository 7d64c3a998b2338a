import type { components, paths } from "./schema";

export type Schemas = components["schemas"];

export type Method = "get" | "post" | "put" | "patch" | "delete";

/** The paths that support method `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;

type Content<T> = T extends { content: { "application/json": infer Json } }
  ? Json
  : T extends { content: { "multipart/form-data": unknown } }
    ? FormData
    : undefined;

type BodyOption<O> = O extends { requestBody: infer Body }
  ? { body: Content<Body> }
  : O extends { requestBody?: infer Body }
    ? { body?: Content<Body> }
    : never;

/** The path parameters, query parameters and body of an operation. */
export type RequestData<M extends Method, P extends keyof paths> = Pick<
  Operation<M, P>["parameters"],
  "path" | "query"
> &
  BodyOption<Operation<M, P>>;

type SuccessStatus = 200 | 201 | 202 | 204;

export type ResponseBody<M extends Method, P extends keyof paths> = Content<
  Operation<M, P>["responses"][keyof Operation<M, P>["responses"] & SuccessStatus]
>;
