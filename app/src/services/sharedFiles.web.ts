// A browser downloads a file and keeps no copy, so sign-out has none to remove.

export {};
