// A count with its noun: "1 reading", "2 readings".
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
