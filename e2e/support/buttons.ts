/** Presses the last match, because a sheet comes after the screen that it covers. */
export function pressButton(page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

/** Returns a scene's `prepare` step. */
export function pressButtons(...names: (string | RegExp)[]) {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}
