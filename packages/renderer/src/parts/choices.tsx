/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from "preact";

interface ChoicesProps {
  legend: ComponentChildren;
  name: string;
  options: readonly { value: string; label: ComponentChildren }[];
  value?: string;
  required?: boolean;
  error?: string;
}

/** Radio buttons drawn as chips. */
export function Choices({ legend, name, options, value, required, error }: ChoicesProps): VNode {
  return (
    <fieldset class="field">
      <legend dir="auto">{legend}</legend>
      <div class="choices">
        {options.map((option) => (
          <label key={option.value}>
            <input
              type="radio"
              name={name}
              value={option.value}
              checked={option.value === value}
              required={required}
            />
            <span dir="auto">{option.label}</span>
          </label>
        ))}
      </div>
      <p class="field-error">{error}</p>
    </fieldset>
  );
}
