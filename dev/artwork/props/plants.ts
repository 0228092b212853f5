import {
  circle,
  line,
  mix,
  place,
  polar,
  shape,
  symmetric,
  times,
  type Art,
  type Random,
} from '../drawing';

/** A ball of leaves on the origin, paler towards its upper side. */
export function foliage(
  random: Random,
  radius: number,
  dark: string,
  pale: string,
  leafSize = 30,
): Art {
  const leaves = (density: number, reach: number, lift: number): string =>
    times(density * (radius / leafSize) ** 2, () => {
      const [x, y] = polar(
        random.between(0, 360),
        radius * reach * Math.sqrt(random.between(0, 1)),
      );
      const [dx, dy] = polar(random.between(0, 360), leafSize / 2);
      return `M${x} ${y - lift * radius}q${dx - dy} ${dy + dx} ${dx * 2} ${dy * 2}q${dy - dx} ${-dy - dx} ${-dx * 2} ${-dy * 2}`;
    }).join('');
  return [
    circle(0, 0, radius * 0.82, dark),
    shape(leaves(9, 1, 0), dark),
    shape(leaves(3, 0.85, 0.06), mix(dark, pale, 0.45)),
    shape(leaves(1.2, 0.7, 0.16), pale),
  ];
}

/** A palm leaf arching to the right from the origin, 420 long. */
export function frond(colour: string): Art {
  const blades = times(15, (index) => {
    const part = (index + 1) / 15;
    const root = `M${420 * part} ${-240 * part + 300 * part ** 2}`;
    const length = 40 + 85 * Math.sin(part * 2.8);
    return [1, -0.7]
      .map((side) => {
        const [tipX, tipY] = [length * (side > 0 ? 0.3 : 0.5 + part), length * (side + part * 0.4)];
        return `${root}q${tipX * 0.8} ${tipY * 0.3} ${tipX} ${tipY}q${-tipX * 0.7} ${-tipY * 0.45} ${-tipX - 10} ${-tipY}Z`;
      })
      .join('');
  });
  return [line('M0 0Q210 -120 420 60', colour, 7), shape(blades.join(''), colour)];
}

export function palmTree(colour: string): Art {
  return [
    shape('M-20 0Q-10 -300 82 -520L98 -514Q26 -290 24 0Z', colour),
    place(
      90,
      -516,
      0.55,
      symmetric([-52, -14, 26].map((degrees) => place(0, 0, 1, frond(colour), degrees))),
    ),
  ];
}

export function cypress(colour: string): Art {
  return shape('M-20 0C-46 -70 -20 -170 0 -240C20 -170 46 -70 20 0Z', colour);
}

export function blossoms(random: Random, radius: number, count: number, colour: string): Art {
  const flower = [
    times(5, (petal) => circle(...polar(petal * 72, 7), 5.5, colour)),
    circle(0, 0, 3.5, '#FFE9A8'),
  ];
  return times(count, () =>
    place(
      ...polar(random.between(0, 360), radius * Math.sqrt(random.between(0, 1))),
      random.between(0.6, 1.2),
      flower,
    ),
  );
}
