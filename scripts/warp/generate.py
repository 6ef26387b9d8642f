"""Writes the two warp graphs beside this file. Needs TensorFlow 2.17: `python scripts/warp/generate.py`.

A warp graph has no weights. It cuts a rotated square out of a picture, bilinearly, in native code.
`src/features/pose/domain/warp/warpInputs.ts` fills its inputs:

  pixels    uint8 [640 * 640, 4]  rows of pixels, `stride` apart
  geometry  float32 [9]           x per column, x per row, x of the first sample; the same for y;
                                  then the picture's width, height and stride
  colours   float32 [3, 4]        red, green and blue, each as a mix of a pixel's four bytes, from 0 to 1
"""

from pathlib import Path

import numpy as np
import tensorflow as tf

CAPACITY_PX = 640 * 640
GRAPHS = {
    "detectorWarp": dict(side=224, black=-1.0, repeat_edges=False),
    # Against black, a leg that leaves the picture seems to end at the edge, and the model puts the foot there.
    "landmarksWarp": dict(side=256, black=0.0, repeat_edges=True),
}


def build(side, black, repeat_edges):
    samples = side * side
    steps = np.arange(side, dtype=np.float32)

    def axis(geometry, first, length):
        """For every sample along one axis: the pixel before it, and the weights of that pixel and the next."""
        per_column, per_row, start = (geometry[i : i + 1] for i in range(first, first + 3))
        at = tf.reshape(steps[None, :] * per_column + (steps[:, None] * per_row + start), [samples])
        before = tf.floor(tf.minimum(tf.nn.relu(at), length - 2))
        if repeat_edges:
            offset = tf.minimum(tf.nn.relu(at - before), 1)
            return before, 1 - offset, offset
        # A tent around each pixel: both weights fall to zero outside the picture, which is therefore black.
        offset = at - before
        return before, tf.nn.relu(1 - tf.abs(offset)), tf.nn.relu(1 - tf.abs(offset - 1))

    @tf.function(
        input_signature=[
            tf.TensorSpec([CAPACITY_PX, 4], tf.uint8),
            tf.TensorSpec([9], tf.float32),
            tf.TensorSpec([3, 4], tf.float32),
        ]
    )
    def warp(a_pixels, b_geometry, c_colours):  # Some runtimes order the inputs by name.
        column, left, right = axis(b_geometry, 0, b_geometry[6:7])
        row, upper, lower = axis(b_geometry, 3, b_geometry[7:8])
        stride = b_geometry[8:9]

        # GATHER's cost is per item, so an item is a pixel with its right neighbour. The second copy of the
        # picture is one pixel out of step with the first, and supplies the pairs that start at an odd pixel.
        spacer = tf.zeros([1, 4], tf.uint8)
        pairs = tf.reshape(tf.concat([a_pixels, spacer, a_pixels, spacer], 0), [CAPACITY_PX + 1, 8])

        def pairs_at(pixel):
            """As eight planes, since long rows multiply several times faster than short ones."""
            half = tf.floor(pixel * 0.5)
            pair = half + (pixel - 2 * half) * (CAPACITY_PX // 2 + 1)
            return tf.transpose(tf.cast(tf.gather(pairs, tf.cast(pair, tf.int32)), tf.float32))

        above = row * stride + column
        lefts, rights = tf.split(pairs_at(above) * upper + pairs_at(above + stride) * lower, 2)
        mixed = tf.transpose(lefts * left + rights * right)
        crop = tf.matmul(mixed, c_colours * (1 - black), transpose_b=True)
        return crop + black if black else crop

    return tf.lite.TFLiteConverter.from_concrete_functions([warp.get_concrete_function()], warp).convert()


for name, options in GRAPHS.items():
    Path(__file__).with_name(f"{name}.tflite").write_bytes(build(**options))
