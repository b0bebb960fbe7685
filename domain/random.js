/** A repeatable source of numbers in [0, 1), from the Park–Miller generator. */
export const createRandom = seed => {
  const modulus = 2147483647;
  let state = (((Math.abs(Math.trunc(seed)) % modulus) * 1000003 + 12345) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return (state - 1) / (modulus - 1);
  };
};
