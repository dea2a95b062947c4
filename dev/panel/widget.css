/* Mirrors DeadlineCard.swift and DeadlineWidgetView.swift. */
.widget {
  display: grid;
  height: 158px;
  padding: 16px;
  overflow: hidden;
  border-radius: 22px;
  background: linear-gradient(
    to bottom right,
    var(--gradient-start),
    var(--gradient-end)
  );
  color: var(--on-gradient);
  font: 12px/16px var(--regular);
  text-align: left;

  --number-width: 84px;

  &[data-overdue='true'] {
    --gradient-start: var(--overdue-start);
    --gradient-end: var(--overdue-end);
    --number-width: 62px;
  }
}

.widget-heading::after,
.widget-empty::before {
  content: '';
  aspect-ratio: 1;
  background: currentColor;
  mask: url('../../ios/Shared/Brand.xcassets/Mark.imageset/mark@3x.png') 0 0 /
    contain;
}

.widget-heading {
  grid-column: 1 / -1;
  display: flex;
  align-items: center;

  &::after {
    width: 18px;
    margin-left: auto;
  }
}

.widget-count {
  display: flex;
  align-items: last baseline;
  gap: 4px;
}

.widget-number {
  /* Shrinks to leave the unit its room. A digit is 0.56em wide. */
  font-size: min(
    var(--figure-size),
    var(--number-width) / var(--digits) / 0.56
  );
  line-height: 1;
}

.widget-today {
  font-size: min(var(--figure-size) * 0.7, 44px);
  line-height: 1.3;
}

.widget-unit {
  width: min-content;
  font-size: var(--unit-size);
  word-break: keep-all;
}

.widget-details {
  display: grid;
  align-content: center;
  gap: 2px;
  border: 0 solid rgb(255 255 255 / 30%);
}

.widget-title {
  display: -webkit-box;
  overflow: hidden;
  font: 13px/17px var(--bold);
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.widget-due {
  white-space: nowrap;
}

.widget-empty {
  grid-area: 1 / 1 / -1 / -1;
  display: grid;
  place-self: center;
  justify-items: center;
  gap: 8px;
  font: 15px/20px var(--bold);
  text-align: center;

  &::before {
    width: 44px;
  }
}

.widget-small {
  --figure-size: 44px;
  --unit-size: 13px;

  grid-template: auto 1fr auto / 100%;
  align-items: end;
  width: 158px;

  .widget-details {
    margin-top: 3px;
    padding-top: 7px;
    border-top-width: 1px;
  }
}

.widget-medium {
  --figure-size: 68px;
  --unit-size: 15px;

  grid-template: auto 1fr / 124px minmax(0, 1fr);
  align-items: center;
  column-gap: 16px;
  width: 100%;
  max-width: 338px;

  .widget-details {
    align-self: stretch;
    margin-block: 12px;
    padding-left: 16px;
    border-left-width: 1px;
    font-size: 13px;
  }

  .widget-title {
    font-size: 17px;
    line-height: 22px;
    -webkit-line-clamp: 3;
  }
}
