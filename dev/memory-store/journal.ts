/** Remembers how to undo each write of the transaction under way. */
export class Journal {
  private undos: (() => void)[] = [];

  remember(undo: () => void): void {
    this.undos.push(undo);
  }

  commit(): void {
    this.undos = [];
  }

  rollBack(): void {
    for (const undo of this.undos.splice(0).reverse()) undo();
  }
}
