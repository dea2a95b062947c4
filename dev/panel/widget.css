.widget {
  display: grid;
  height: 158px;
  padding: 14px 16px;
  overflow: hidden;
  border-radius: 22px;
  background: linear-gradient(
    to bottom right,
    var(--gradient-start),
    var(--gradient-end)
  );
  color: var(--on-gradient);
  font: 12px/17px var(--regular);
  text-align: left;

  &[data-overdue='true'] {
    --gradient-start: var(--overdue-start);
    --gradient-end: var(--overdue-end);
  }
}

.widget-small {
  grid-template: 'heading' auto 'count' 1fr 'title' auto 'due' auto / 100%;
  width: 158px;
}

.widget-medium {
  grid-template:
    'heading count' 1fr
    'title count' auto
    'due count' auto / minmax(0, 1fr) auto;
  gap: 2px 16px;
  width: 100%;
  max-width: 338px;
  font-size: 13px;

  .widget-count {
    text-align: center;
  }

  .widget-number {
    display: block;
    font-size: 60px;
  }

  .widget-title {
    font-size: 17px;
    line-height: 24px;
  }
}

.widget-heading {
  grid-area: heading;
}

.widget-count {
  grid-area: count;
  align-self: center;
}

.widget-number {
  font-size: 38px;
  line-height: 1.1;
}

.widget-today {
  font-size: 28px;
  line-height: 1.1;
}

.widget-title {
  grid-area: title;
  display: -webkit-box;
  overflow: hidden;
  font: 13px/18px var(--bold);
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.widget-due {
  grid-area: due;
}

.widget-empty {
  grid-area: 1 / 1 / -1 / -1;
  place-self: center;
  font: 15px/22px var(--bold);
  text-align: center;
}
