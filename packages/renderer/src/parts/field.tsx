/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";

interface ControlProps {
  /** Unique on the page. The error's element is `<id>-error`, and is there even when empty. */
  id: string;
  name: string;
  value?: string;
  required?: boolean;
  type?: "text" | "email" | "tel";
  autocomplete?: string;
  inputmode?: "decimal" | "numeric";
  maxlength?: number;
  placeholder?: string;
  multiline?: boolean;
  rows?: number;
  /** Makes it a drop-down list. */
  options?: readonly string[];
  error?: string;
}

function Control({
  multiline,
  options,
  error,
  type = "text",
  value,
  ...rest
}: ControlProps): VNode {
  const shared = {
    ...rest,
    dir: "auto",
    "aria-describedby": `${rest.id}-error`,
    "aria-invalid": error ? true : undefined,
  } as const;
  if (multiline) return <textarea rows={4} {...shared} value={value} />;
  if (!options) return <input {...shared} type={type as "text"} value={value} />;
  return (
    <select {...shared} value={value}>
      <option value="">Choose…</option>
      {options.map((option) => (
        <option key={option} value={option}>
          {option}
        </option>
      ))}
    </select>
  );
}

export function Field({
  label,
  hint,
  ...control
}: ControlProps & { label: string; hint?: string }): VNode {
  return (
    <div class="field">
      <label for={control.id} dir="auto">
        {label}
        {hint && <span class="hint"> {hint}</span>}
      </label>
      <Control {...control} />
      <p class="field-error" id={`${control.id}-error`}>
        {control.error}
      </p>
    </div>
  );
}
