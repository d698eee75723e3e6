import type { Edit } from "@fingerpost/rules/edits";

const MAX_STEPS = 200;

/** Undo and redo. A step is the edits that take something back, which are sent like any others. */
export class History {
  private undoSteps: Edit[][] = [];
  private redoSteps: Edit[][] = [];
  /** Makes the edits, and gives those that would undo them. */
  private readonly perform: (edits: Edit[]) => Edit[];
  private readonly onChange: () => void;

  constructor(perform: (edits: Edit[]) => Edit[], onChange: () => void) {
    this.perform = perform;
    this.onChange = onChange;
  }

  get status(): { canUndo: boolean; canRedo: boolean } {
    return { canUndo: this.undoSteps.length > 0, canRedo: this.redoSteps.length > 0 };
  }

  /** Gives the function that undoes this very step, whatever was done since. */
  record(edits: Edit[]): () => void {
    const step = this.perform(edits);
    if (step.length > 0) {
      this.undoSteps = [...this.undoSteps, step].slice(-MAX_STEPS);
      this.redoSteps = [];
      this.onChange();
    }
    return () => this.undo(step);
  }

  /** This and `redo` give the edits that they made. */
  undo(step = this.undoSteps.at(-1)): Edit[] {
    if (!step || !this.undoSteps.includes(step)) return [];
    this.undoSteps = this.undoSteps.filter((other) => other !== step);
    this.redoSteps.push(this.perform(step));
    this.onChange();
    return step;
  }

  redo(): Edit[] {
    const step = this.redoSteps.pop();
    if (step) this.undoSteps.push(this.perform(step));
    this.onChange();
    return step ?? [];
  }
}
