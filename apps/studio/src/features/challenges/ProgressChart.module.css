.chart {
  --plot-height: 11rem;

  position: relative;
  display: flex;
  border-left: 1px solid var(--mantine-color-gray-2);
}

.week {
  flex: 1;
  padding-top: calc(var(--plot-height) + 0.25rem);
  border-right: 1px solid var(--mantine-color-gray-2);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  text-align: center;
}

.plot {
  position: absolute;
  width: 100%;
  height: var(--plot-height);
  overflow: visible;
  border-bottom: 1px solid var(--mantine-color-gray-2);
}

.plot polyline {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.area {
  fill: var(--mantine-color-accent-6);
  opacity: 0.1;
}

.pace {
  stroke: var(--mantine-color-gray-4);
  stroke-dasharray: 4 6;
  stroke-width: 1.5;
}

.total {
  stroke: var(--mantine-color-accent-6);
  stroke-width: 3;
}

/* A line of length 0 with round caps is a dot that the plot's stretching does not distort. */
.current {
  stroke: var(--mantine-color-accent-6);
  stroke-width: 10;
}
