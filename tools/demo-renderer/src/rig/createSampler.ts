import { MathUtils, type Vector3 } from 'three';
import type { Demo } from '../demo.ts';
import type { Pose } from '../pose.ts';
import { type ArmChannels, completeArmChannels, createArmChannels, solveArm } from './arm.ts';
import { type ChannelRecord, interpolateRecord, mapWindow } from './interpolateRecord.ts';
import { type LegChannels, completeLegChannels, createLegChannels, solveLeg } from './leg.ts';
import { type Pair, type Skeleton, mapSides } from './skeleton.ts';
import { calculateMidpoint, createVector } from './transforms.ts';
import {
  type TrunkChannels,
  completeTrunkChannels,
  createTrunkChannels,
  solveTrunk,
} from './trunk.ts';

type Channels = {
  trunk: TrunkChannels;
  legs: Pair<LegChannels>;
  arms: Pair<ArmChannels>;
  ball: { releaseWeight: number; position: Vector3 };
  dumbbell: { position: Vector3 };
};

type CompiledKeyframe = { timeSec: number; channels: Channels };

function solveSkeleton(channels: Channels, loopFraction: number): Skeleton {
  const { ball, dumbbell } = channels;
  const trunk = solveTrunk(channels.trunk, channels.legs, channels.arms);
  const legs = mapSides((side, sign) => solveLeg(channels.legs[side], trunk, sign));
  const arms = mapSides((side, sign) => solveArm(channels.arms[side], trunk, sign));
  const ballPosition =
    ball.releaseWeight > 0 ? ball.position : calculateMidpoint(arms[0].end, arms[1].end);
  return { ...trunk, legs, arms, ballPosition, dumbbellPosition: dumbbell.position, loopFraction };
}

function createChannels(pose: Pose, label: string): Channels {
  const rootCount = [pose.pelvisPosition, pose.shoulderPosition, pose.legPitchDeg].filter(
    (root) => root !== undefined,
  ).length;
  if (rootCount !== 1) {
    throw new Error(
      `${label}: expected 1 of pelvisPosition, shoulderPosition, legPitchDeg; received ${rootCount}`,
    );
  }
  const { leftFoot = pose.feet, rightFoot = pose.feet } = pose;
  const { leftHand = pose.hands, rightHand = pose.hands } = pose;
  if (!leftFoot || !rightFoot || !leftHand || !rightHand) {
    throw new Error(`${label}: expected a target for both feet and both hands`);
  }
  return {
    trunk: createTrunkChannels(pose),
    legs: mapSides((side, sign) => createLegChannels(side === 0 ? leftFoot : rightFoot, sign)),
    arms: mapSides((side, sign) => createArmChannels(side === 0 ? leftHand : rightHand, sign)),
    ball: {
      releaseWeight: Number(pose.ballPosition !== undefined),
      position: createVector(pose.ballPosition),
    },
    dumbbell: { position: createVector(pose.dumbbellPosition) },
  };
}

/** Fills the target modes that a keyframe does not use, so that different modes can blend. */
function completeChannels(channels: Channels): Channels {
  const { trunk, legs, arms, ball, dumbbell } = channels;
  const skeleton = solveSkeleton(channels, 0);
  return {
    trunk: completeTrunkChannels(trunk, skeleton),
    legs: mapSides((side, sign) =>
      completeLegChannels(legs[side], skeleton.legs[side], skeleton, sign),
    ),
    arms: mapSides((side, sign) =>
      completeArmChannels(arms[side], skeleton.arms[side], skeleton, sign),
    ),
    ball: { ...ball, position: skeleton.ballPosition },
    dumbbell,
  };
}

/** Returns a function that interpolates the targets at `timeSec` and solves the skeleton. */
export function createSampler({
  slug,
  durationSec,
  keyframes,
}: Demo): (timeSec: number) => Skeleton {
  const timesSec = keyframes.map(([timeSec]) => timeSec);
  const isAscending = timesSec.every(
    (timeSec, index) => timeSec < (timesSec[index + 1] ?? durationSec),
  );
  if (timesSec[0] !== 0 || !isAscending) {
    throw new Error(
      `${slug}: keyframe times [${timesSec.join(', ')}] must ascend from 0 to below ${durationSec}`,
    );
  }
  const compiledKeyframes = keyframes.map(([timeSec, pose]) => ({
    timeSec,
    channels: completeChannels(createChannels(pose, `${slug} at ${timeSec} s`)),
  }));

  /** An `index` outside the array selects a keyframe of an adjacent loop. */
  function getKeyframe(index: number): CompiledKeyframe {
    const keyframe = compiledKeyframes.at(index % keyframes.length);
    if (!keyframe) {
      throw new Error(`${slug}: no keyframe at index ${index}`);
    }
    const loopIndex = Math.floor(index / keyframes.length);
    return { ...keyframe, timeSec: keyframe.timeSec + loopIndex * durationSec };
  }

  return (unwrappedTimeSec) => {
    const timeSec = MathUtils.euclideanModulo(unwrappedTimeSec, durationSec);
    const startIndex = timesSec.findLastIndex((keyframeTimeSec) => keyframeTimeSec <= timeSec);
    const window = mapWindow([-1, 0, 1, 2], (offset) => getKeyframe(startIndex + offset));
    const interpolateChannels = <Fields extends ChannelRecord>(
      selectFields: (channels: Channels) => Fields,
    ): Fields =>
      interpolateRecord(
        mapWindow(window, (keyframe) => keyframe.timeSec),
        mapWindow(window, (keyframe) => selectFields(keyframe.channels)),
        timeSec,
      );
    const channels = {
      trunk: interpolateChannels(({ trunk }) => trunk),
      legs: mapSides((side) => interpolateChannels(({ legs }) => legs[side])),
      arms: mapSides((side) => interpolateChannels(({ arms }) => arms[side])),
      ball: interpolateChannels(({ ball }) => ball),
      dumbbell: interpolateChannels(({ dumbbell }) => dumbbell),
    };
    return solveSkeleton(channels, timeSec / durationSec);
  };
}
