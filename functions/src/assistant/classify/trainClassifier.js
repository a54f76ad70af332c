const EPOCH_COUNT = 3;
// The rate falls to zero, so that the last few examples do not sway the result.
const INITIAL_LEARNING_RATE = 9;
// Most labels are nowhere near a given example; skipping their updates halves the training time.
const MIN_ERROR = 0.005;
const UNKNOWN_FEATURE_IDF = 7;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Returns a Map from each feature of `examples` to its `index` and inverse document frequency. */
function indexFeatures(examples) {
  const featureIndex = new Map();
  for (const { features } of examples) {
    for (const feature of features.keys()) {
      const entry = featureIndex.get(feature);
      if (entry) entry.count += 1;
      else featureIndex.set(feature, { index: featureIndex.size, count: 1, idf: 0 });
    }
  }
  for (const entry of featureIndex.values()) entry.idf = Math.log1p(examples.length / entry.count);
  return featureIndex;
}

/**
 * Returns `features` as a sparse, IDF-weighted vector of `{ index, value }`. Unknown features count
 * towards the norm only, so that one known word in an unfamiliar text gives a low confidence.
 */
function createVector(features, featureIndex) {
  const vector = [];
  let squaredNorm = 0;
  features.forEach((weight, feature) => {
    const entry = featureIndex.get(feature);
    const value = weight * (entry?.idf ?? UNKNOWN_FEATURE_IDF);
    squaredNorm += value * value;
    if (entry) vector.push({ index: entry.index, value });
  });
  for (const component of vector) component.value /= Math.sqrt(squaredNorm);
  return vector;
}

/** `weights` is a matrix with a row for each feature and `labelCount` columns. */
function getProbabilities({ weights, labelCount }, vector) {
  const scores = new Array(labelCount).fill(0);
  for (const { index, value } of vector) {
    for (let column = 0; column < labelCount; column += 1) {
      scores[column] += weights[index * labelCount + column] * value;
    }
  }
  const odds = scores.map(Math.exp);
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / total);
}

function applyGradientStep(model, { vector, labelIndex }, learningRate) {
  const { weights, labelCount } = model;
  const probabilities = getProbabilities(model, vector);
  for (let column = 0; column < labelCount; column += 1) {
    const error = (column === labelIndex ? 1 : 0) - probabilities[column];
    if (Math.abs(error) < MIN_ERROR) continue;
    for (const { index, value } of vector) {
      weights[index * labelCount + column] += learningRate * error * value;
    }
  }
}

/** Mixes the labels, as gradient descent needs, in an order that is the same on every run. */
function interleaveExamples(examples) {
  return examples
    .map((example, index) => ({ example, sortKey: (index * GOLDEN_RATIO) % 1 }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ example }) => example);
}

/**
 * Fits a multinomial logistic regression by stochastic gradient descent. Each of `examples` is
 * `{ label, features }`, where `features` is a Map from a feature's name to its weight.
 * @returns a function from `features` to `[{ label, probability }]`, the likeliest label first.
 */
export function trainClassifier(examples) {
  const labels = [...new Set(examples.map(({ label }) => label))];
  const featureIndex = indexFeatures(examples);
  const labelCount = labels.length;
  const model = { weights: new Float32Array(featureIndex.size * labelCount), labelCount };
  const samples = interleaveExamples(examples).map(({ label, features }) => ({
    labelIndex: labels.indexOf(label),
    vector: createVector(features, featureIndex),
  }));
  const stepCount = EPOCH_COUNT * samples.length;
  for (let step = 0; step < stepCount; step += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - step / stepCount);
    applyGradientStep(model, samples[step % samples.length], learningRate);
  }

  return (features) =>
    getProbabilities(model, createVector(features, featureIndex))
      .map((probability, index) => ({ label: labels[index], probability }))
      .sort((first, second) => second.probability - first.probability);
}
