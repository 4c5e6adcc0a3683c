/** Partitions index entries by shard on disk, so that the builder holds one shard at a time. */
const fs = require('node:fs');
const path = require('node:path');
const { SHARD_COUNT, getShardIndex } = require('../geocoding/indexFormat');

const BUFFERED_LINE_COUNT = 50;

function createPartitions(directory) {
  const buffers = Array.from({ length: SHARD_COUNT }, () => []);
  const getPartitionPath = (shardIndex) => path.join(directory, `${shardIndex}.jsonl`);

  function flushBuffer(shardIndex) {
    fs.appendFileSync(getPartitionPath(shardIndex), buffers[shardIndex].join(''));
    buffers[shardIndex] = [];
  }

  function addEntry(entry) {
    const shardIndex = getShardIndex(entry.streetKey);
    buffers[shardIndex].push(`${JSON.stringify(entry)}\n`);
    if (buffers[shardIndex].length >= BUFFERED_LINE_COUNT) flushBuffer(shardIndex);
  }

  async function readEntries(shardIndex) {
    flushBuffer(shardIndex);
    const file = await fs.promises.open(getPartitionPath(shardIndex));
    const entries = [];
    for await (const line of file.readLines()) entries.push(JSON.parse(line));
    return entries;
  }

  return { addEntry, readEntries };
}

module.exports = { createPartitions };
