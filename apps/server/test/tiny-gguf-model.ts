/** The constants of GGUF version 3. */
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const FLOAT32_TENSOR_TYPE = 0;
const ALIGNMENT = 32;
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };
const WIDTH = 32;

/** The model prefers these in order, so under a JSON grammar it writes the shortest valid value. */
const PREFERRED_CHARACTERS = '"]},:';

function encodeUint32(value: number): Buffer {
  return Buffer.from(Uint32Array.of(value).buffer);
}

function encodeUint64(value: number): Buffer {
  return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}

function encodeFloats(values: number[]): Buffer {
  return Buffer.from(Float32Array.from(values).buffer);
}

function encodeString(text: string): Buffer {
  return Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
}

function encodeEntry(key: string, type: number, value: Buffer): Buffer {
  return Buffer.concat([encodeString(key), encodeUint32(type), value]);
}

function encodeArrayEntry(key: string, itemType: number, items: Buffer[]): Buffer {
  const value = Buffer.concat([encodeUint32(itemType), encodeUint64(items.length), ...items]);
  return encodeEntry(key, VALUE_TYPES.array, value);
}

function getByteLogit(byte: number): number {
  const character = String.fromCharCode(byte);
  if (PREFERRED_CHARACTERS.includes(character)) return 20 - PREFERRED_CHARACTERS.indexOf(character);
  return /[!-~]/.test(character) ? 0 : -20;
}

const TOKENS = [
  { text: '<unk>', type: TOKEN_TYPES.unknown, logit: -20 },
  { text: '<s>', type: TOKEN_TYPES.control, logit: -20 },
  { text: '</s>', type: TOKEN_TYPES.control, logit: 10 },
  { text: '▁', type: TOKEN_TYPES.normal, logit: -10 },
  ...Array.from({ length: 256 }, (_value, byte) => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    type: TOKEN_TYPES.byte,
    logit: getByteLogit(byte),
  })),
];

function encodeMetadata(): Buffer[] {
  const sizes = {
    context_length: 65_536,
    embedding_length: WIDTH,
    feed_forward_length: WIDTH,
    block_count: 1,
    'attention.head_count': 1,
  };
  return [
    encodeEntry('general.architecture', VALUE_TYPES.string, encodeString('llama')),
    ...Object.entries(sizes).map(([key, size]) =>
      encodeEntry(`llama.${key}`, VALUE_TYPES.uint32, encodeUint32(size)),
    ),
    encodeEntry(
      'llama.attention.layer_norm_rms_epsilon',
      VALUE_TYPES.float32,
      encodeFloats([1e-5]),
    ),
    encodeEntry('tokenizer.ggml.model', VALUE_TYPES.string, encodeString('llama')),
    encodeArrayEntry(
      'tokenizer.ggml.tokens',
      VALUE_TYPES.string,
      TOKENS.map(({ text }) => encodeString(text)),
    ),
    encodeArrayEntry(
      'tokenizer.ggml.token_type',
      VALUE_TYPES.int32,
      TOKENS.map(({ type }) => encodeUint32(type)),
    ),
  ];
}

/** By tensor name, the value that fills each row. The layer is zero, so the logits are constant. */
function listTensorRows(): [string, number[]][] {
  const layerMatrices = [
    'attn_q',
    'attn_k',
    'attn_v',
    'attn_output',
    'ffn_gate',
    'ffn_up',
    'ffn_down',
  ];
  return [
    ['token_embd', TOKENS.map(() => 1)],
    ['output', TOKENS.map(({ logit }) => logit / WIDTH)],
    ['output_norm', [1]],
    ['blk.0.attn_norm', [1]],
    ['blk.0.ffn_norm', [1]],
    ...layerMatrices.map((name): [string, number[]] => [
      `blk.0.${name}`,
      Array<number>(WIDTH).fill(0),
    ]),
  ];
}

/** An untrained one-layer Llama model with byte tokens, of about 100 KB. */
export function createTinyGgufModel(): Buffer {
  const tensorInfos: Buffer[] = [];
  let tensorData = Buffer.alloc(0);
  for (const [name, rows] of listTensorRows()) {
    const dimensions = rows.length === 1 ? [WIDTH] : [WIDTH, rows.length];
    tensorInfos.push(
      Buffer.concat([
        encodeString(`${name}.weight`),
        encodeUint32(dimensions.length),
        ...dimensions.map(encodeUint64),
        encodeUint32(FLOAT32_TENSOR_TYPE),
        encodeUint64(tensorData.length),
      ]),
    );
    const values = rows.flatMap((value) => Array<number>(WIDTH).fill(value));
    tensorData = Buffer.concat([tensorData, encodeFloats(values)]);
  }
  const metadata = encodeMetadata();
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    encodeUint32(3),
    encodeUint64(tensorInfos.length),
    encodeUint64(metadata.length),
    ...metadata,
    ...tensorInfos,
  ]);
  const paddedLength = Math.ceil(header.length / ALIGNMENT) * ALIGNMENT;
  return Buffer.concat([header, Buffer.alloc(paddedLength - header.length), tensorData]);
}
