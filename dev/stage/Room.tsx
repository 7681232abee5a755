import { useStore } from 'zustand';
import type { Stage } from './connection';
import { Choice } from './controls';
import { panels } from './panels';
import { TvCard, TvScreen } from './tv/TvScreen';

export function Room(stage: Stage) {
  const { tvs, shownTv } = stage;
  const { tv } = useStore(shownTv);
  return (
    <div className="room">
      <header>
        <h1>Sofabeam</h1>
        {tv && (
          <Choice
            label="TV"
            options={tvs.map((each) => [each.name, each])}
            value={tv}
            onChange={(chosen) => shownTv.setState({ tv: chosen })}
          />
        )}
      </header>
      <section className="tv" aria-label="TV screen">
        <div className="tv-screen">
          {tv ? (
            <TvScreen key={tv.name} {...tv} />
          ) : (
            <TvCard title="Watch your own TV" note="The app is searching this computer’s network." />
          )}
        </div>
      </section>
      <div className="panels">
        {panels.map((AreaPanel, index) => (
          <AreaPanel key={index} {...stage} />
        ))}
      </div>
    </div>
  );
}
