/** Field numbers in TensorFlow Lite's schema. */
const MODEL = { subgraphs: 2 };
const SUBGRAPH = { tensors: 0, outputs: 2, operators: 3 };
const TENSOR = { name: 3 };
const OPERATOR = { inputs: 1, outputs: 2 };

/**
 * Returns a copy of a .tflite model without one output and without the operators that only it needs.
 * Two vectors of the FlatBuffer are shortened where they stand, so every other byte stays in its place.
 */
export function dropOutput(model: Uint8Array, outputName: string): Buffer {
  const bytes = Buffer.from(model);
  const follow = (at: number) => at + bytes.readUInt32LE(at);
  const vectorOf = (table: number, field: number) => {
    const fieldOffsets = table - bytes.readInt32LE(table) + 4;
    return follow(table + bytes.readUInt16LE(fieldOffsets + 2 * field));
  };
  const slots = (vector: number) =>
    Array.from({ length: bytes.readUInt32LE(vector) }, (_, i) => vector + 4 * (i + 1));
  const integers = (vector: number) => slots(vector).map((slot) => bytes.readInt32LE(slot));
  const tables = (vector: number) => slots(vector).map(follow);
  const text = (vector: number) =>
    bytes.toString('utf8', vector + 4, vector + 4 + bytes.readUInt32LE(vector));
  const shorten = (vector: number, items: number[], encode: (item: number, slot: number) => number) => {
    bytes.writeUInt32LE(items.length, vector);
    slots(vector).forEach((slot, i) => bytes.writeInt32LE(encode(items[i], slot), slot));
  };

  const [graph] = tables(vectorOf(follow(0), MODEL.subgraphs));
  const names = tables(vectorOf(graph, SUBGRAPH.tensors)).map((tensor) =>
    text(vectorOf(tensor, TENSOR.name)),
  );
  const allOutputs = integers(vectorOf(graph, SUBGRAPH.outputs));
  const outputs = allOutputs.filter((tensor) => names[tensor] !== outputName);
  if (outputs.length === allOutputs.length) throw new Error(`The model has no output "${outputName}".`);

  const needed = new Set(outputs);
  const operators: number[] = [];
  for (const operator of tables(vectorOf(graph, SUBGRAPH.operators)).reverse()) {
    if (!integers(vectorOf(operator, OPERATOR.outputs)).some((tensor) => needed.has(tensor))) continue;
    operators.unshift(operator);
    for (const tensor of integers(vectorOf(operator, OPERATOR.inputs))) needed.add(tensor);
  }

  shorten(vectorOf(graph, SUBGRAPH.outputs), outputs, (tensor) => tensor);
  shorten(vectorOf(graph, SUBGRAPH.operators), operators, (operator, slot) => operator - slot);
  return bytes;
}
