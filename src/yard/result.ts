export type Result<Value, Fault> = { ok: true; value: Value } | { ok: false; fault: Fault };

export const succeed = <Value>(value: Value): Result<Value, never> => ({ ok: true, value });
export const fail = <Fault>(fault: Fault): Result<never, Fault> => ({ ok: false, fault });
