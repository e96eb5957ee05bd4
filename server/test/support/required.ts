// The tests under ops/ use services that `.ci/run` starts and names in the environment.

export function required(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Set ${name}, as .ci/run does, to run this test.`);
  return value;
}
